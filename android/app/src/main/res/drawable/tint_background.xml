<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="@color/palette_primary_tint" />
    <corners android:radius="@dimen/radius_control" />
</shape>
