<!-- LIGHT_PALETTE of domain/src/palette.ts. -->
<resources>
    <color name="brand">#FFC400</color>
    <color name="onBrand">#1A1A1A</color>
    <color name="header">#0D47A1</color>
    <color name="primary">#0D47A1</color>
</resources>
