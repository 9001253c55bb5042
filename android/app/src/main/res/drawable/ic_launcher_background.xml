<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="315"
        android:endColor="#2041A7"
        android:startColor="#679BFF" />
</shape>
