<resources>
    <color name="brand">#166534</color>
    <color name="page">#f9fafb</color>
</resources>
