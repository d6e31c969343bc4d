<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
  <path
      android:fillColor="#FFFFFF"
      android:pathData="M27.5,7.6 a7,7 0 0 1 9,0 l18,15.2 a7,7 0 0 1 2.5,5.3 V51 a7,7 0 0 1 -7,7 H41 V39 a9,9 0 0 0 -18,0 V58 H14 a7,7 0 0 1 -7,-7 V28.1 a7,7 0 0 1 2.5,-5.3 z" />
</vector>
