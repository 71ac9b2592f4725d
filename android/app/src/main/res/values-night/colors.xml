<!-- DARK_PALETTE of domain/src/palette.ts. -->
<resources>
    <color name="header">#0A3069</color>
    <color name="primary">#82B1FF</color>
</resources>
