<resources>
    <color name="charcoal">#151718</color>
    <color name="mint">#8DC28A</color>
</resources>
