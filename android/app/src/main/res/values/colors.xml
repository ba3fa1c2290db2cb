<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="palette_background">#FFFFFF</color>
    <color name="palette_card">#FFFFFF</color>
    <color name="palette_surface">#F5F5F5</color>
    <color name="palette_raised">#FFFFFF</color>
    <color name="palette_text">#000000</color>
    <color name="palette_muted_text">#666666</color>
    <color name="palette_border">#E0E0E0</color>
    <color name="palette_primary">#006AE0</color>
    <color name="palette_on_primary">#FFFFFF</color>
    <color name="palette_primary_tint">#EAF3FD</color>
    <color name="palette_error">#D70015</color>
</resources>
