<resources>
  <color name="accent">#2DD4BF</color>
  <color name="page">#0A1210</color>
</resources>
