<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="brand_blue">#2563EB</color>
    <color name="brand_navy">#152D5E</color>
    <color name="page_background">#FFFFFF</color>
</resources>
