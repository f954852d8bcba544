<resources>
    <color name="accent">#B02A4A</color>
    <color name="page">#FFF9F2</color>
</resources>
