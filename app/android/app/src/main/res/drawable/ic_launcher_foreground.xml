<!-- The arrow of app/assets/icon.svg, inside the 72 units that a launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group android:translateX="18" android:translateY="18">
    <path
      android:pathData="M37,53h-6a12,12 0 0 1 0,-24h22M43,19l10,10 -10,10"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="6" />
  </group>
</vector>
