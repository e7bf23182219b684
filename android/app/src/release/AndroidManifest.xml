<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />

    <application>
        <!-- Without this service, ML Kit's usage metrics are dropped instead of queued for upload. -->
        <service
            android:name="com.google.android.datatransport.runtime.backends.TransportBackendDiscovery"
            tools:ignore="Instantiatable,MissingClass"
            tools:node="remove" />
    </application>
</manifest>
