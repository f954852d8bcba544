<resources>
    <color name="page">#1B1310</color>
</resources>
