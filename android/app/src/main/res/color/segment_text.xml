<?xml version="1.0" encoding="utf-8"?>
<selector xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:color="@color/palette_text" android:state_checked="true" />
    <item android:color="@color/palette_muted_text" />
</selector>
