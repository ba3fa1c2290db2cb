<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="palette_background">#000000</color>
    <color name="palette_card">#1C1C1E</color>
    <color name="palette_surface">#2C2C2E</color>
    <color name="palette_raised">#48484A</color>
    <color name="palette_text">#FFFFFF</color>
    <color name="palette_muted_text">#ABABAB</color>
    <color name="palette_border">#38383A</color>
    <color name="palette_primary">#409CFF</color>
    <color name="palette_on_primary">#000000</color>
    <color name="palette_primary_tint">#10263F</color>
    <color name="palette_error">#FF6961</color>
</resources>
