<resources>
    <color name="brand">#075E6B</color>

    <!-- The roles of the same names in src/styles/colors.js. -->
    <color name="accent">#F2A900</color>
    <color name="app_bar">#075E6B</color>
    <color name="primary">#075E6B</color>
    <color name="background">#FAFCFC</color>
    <color name="on_surface">#141D1F</color>
    <color name="on_surface_variant">#4A5A5E</color>
    <color name="stale">#66757A</color>
    <color name="valid">#D3F0DC</color>
    <color name="on_valid">#0E5A2E</color>
    <color name="sea">#D6E7FA</color>
    <color name="on_sea">#134A82</color>
    <color name="neutral">#E3E9EA</color>
    <color name="on_neutral">#3F4D51</color>
</resources>
