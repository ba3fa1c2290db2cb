<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="FieldLabel" parent="">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:layout_marginTop">16dp</item>
        <item name="android:layout_marginBottom">8dp</item>
        <item name="android:fontFamily">@font/inter_semibold</item>
        <item name="android:textColor">@color/palette_text</item>
        <item name="android:textSize">15sp</item>
    </style>

    <style name="FieldInput" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:background">@drawable/field_background</item>
        <item name="android:fontFamily">@font/inter_regular</item>
        <item name="android:importantForAutofill">no</item>
        <item name="android:minHeight">@dimen/min_touch_target</item>
        <item name="android:padding">12dp</item>
        <item name="android:textColor">@color/palette_text</item>
        <item name="android:textColorHint">@color/palette_muted_text</item>
        <item name="android:textSize">16sp</item>
    </style>

    <style name="ErrorLabel" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:layout_marginTop">8dp</item>
        <item name="android:accessibilityLiveRegion">polite</item>
        <item name="android:fontFamily">@font/inter_medium</item>
        <item name="android:textColor">@color/palette_error</item>
        <item name="android:textSize">13sp</item>
        <item name="android:visibility">gone</item>
    </style>

    <style name="RowControl" parent="">
        <item name="android:layout_width">0dp</item>
        <item name="android:layout_height">match_parent</item>
        <item name="android:layout_weight">1</item>
        <item name="android:fontFamily">@font/inter_semibold</item>
        <item name="android:gravity">center</item>
        <item name="android:minHeight">@dimen/min_touch_target</item>
        <item name="android:padding">8dp</item>
        <item name="android:stateListAnimator">@null</item>
        <item name="android:textAllCaps">false</item>
        <item name="android:textSize">16sp</item>
    </style>

    <style name="RowControl.Segment">
        <item name="android:background">@drawable/segment_background</item>
        <item name="android:button">@null</item>
        <item name="android:textColor">@color/segment_text</item>
        <item name="android:textSize">15sp</item>
    </style>
</resources>
