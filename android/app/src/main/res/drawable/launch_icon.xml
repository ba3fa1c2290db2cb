<?xml version="1.0" encoding="utf-8"?>
<!-- The launch screen scales its icon to 288 dp, so this inset draws the logo at 120 dp. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/logo"
    android:inset="29%" />
