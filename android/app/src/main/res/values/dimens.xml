<?xml version="1.0" encoding="utf-8"?>
<resources>
    <dimen name="radius_control">12dp</dimen>
    <dimen name="radius_sheet">20dp</dimen>
    <dimen name="min_touch_target">48dp</dimen>
</resources>
