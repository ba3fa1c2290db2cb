<?xml version="1.0" encoding="utf-8"?>
<selector xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:color="@color/palette_error" android:state_activated="true" />
    <item android:color="@color/palette_primary" android:state_focused="true" />
    <item android:color="@color/palette_border" />
</selector>
