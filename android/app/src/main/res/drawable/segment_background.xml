<?xml version="1.0" encoding="utf-8"?>
<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="?android:attr/colorControlHighlight">
    <item android:id="@android:id/mask" android:drawable="@drawable/surface_background" />
    <item android:bottom="3dp" android:left="3dp" android:right="3dp" android:top="3dp">
        <selector>
            <item android:state_checked="true">
                <shape>
                    <solid android:color="@color/palette_raised" />
                    <stroke android:width="1dp" android:color="@color/palette_border" />
                    <corners android:radius="9dp" />
                </shape>
            </item>
            <item android:drawable="@android:color/transparent" />
        </selector>
    </item>
</ripple>
