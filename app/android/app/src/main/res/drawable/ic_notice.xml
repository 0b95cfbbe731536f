<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="44"
  android:viewportHeight="44">
  <path
    android:pathData="M23,39h-6a12,12 0 0 1 0,-24h22M29,5l10,10 -10,10"
    android:strokeColor="#FFFFFF"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="5" />
</vector>
