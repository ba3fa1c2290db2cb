<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="Theme.Platemark" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/palette_primary</item>
        <item name="android:windowBackground">@color/palette_background</item>
        <!-- Text inputs draw their own border and padding. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>

    <style name="Theme.Platemark.Launch" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@color/palette_background</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/launch_icon</item>
        <item name="postSplashScreenTheme">@style/Theme.Platemark</item>
    </style>

    <style name="Theme.Platemark.Dialog" parent="Theme.AppCompat.DayNight.Dialog.MinWidth">
        <item name="colorAccent">@color/palette_primary</item>
        <item name="alertDialogTheme">@style/Theme.Platemark.Alert</item>
        <item name="windowNoTitle">true</item>
        <item name="android:windowBackground">@drawable/dialog_background</item>
        <item name="android:windowCloseOnTouchOutside">false</item>
    </style>

    <style name="Theme.Platemark.Alert" parent="Theme.AppCompat.DayNight.Dialog.Alert">
        <item name="colorAccent">@color/palette_primary</item>
        <item name="android:windowBackground">@drawable/dialog_background</item>
        <item name="android:textAllCaps">false</item>
    </style>
</resources>
