<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="@color/palette_card" />
    <stroke android:width="1dp" android:color="@color/field_border" />
    <corners android:radius="@dimen/radius_control" />
</shape>
