<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <capability android:name="actions.intent.OPEN_APP_FEATURE">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="app.platemark.MainActivity"
            android:targetPackage="app.platemark">
            <parameter android:name="feature" android:key="feature" />
        </intent>
    </capability>

    <!-- A spoken feature that matches a synonym launches this intent instead of the one above. -->
    <shortcut
        android:icon="@drawable/shortcut_log_visit"
        android:shortcutId="log_visit"
        android:shortcutShortLabel="@string/log_visit">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="app.platemark.LogVisitActivity"
            android:targetPackage="app.platemark" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@array/log_visit_synonyms" />
        </capability-binding>
    </shortcut>
</shortcuts>
