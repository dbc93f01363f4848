<resources>
    <color name="background">#f4f4f5</color>
    <color name="accent">#4846b8</color>
</resources>
