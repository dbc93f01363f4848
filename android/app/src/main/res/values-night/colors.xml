<resources>
    <color name="background">#1b1d21</color>
    <color name="accent">#9191f1</color>
</resources>
