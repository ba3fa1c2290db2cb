<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/palette_primary" />
    <foreground>
        <inset android:drawable="@drawable/pencil" android:inset="33%" />
    </foreground>
</adaptive-icon>
