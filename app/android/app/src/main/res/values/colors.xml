<resources>
  <color name="brand">#0F766E</color>
  <color name="accent">#0F766E</color>
  <color name="page">#F6FAF9</color>
</resources>
