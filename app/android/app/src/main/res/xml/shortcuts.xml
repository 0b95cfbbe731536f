<shortcuts xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:app="http://schemas.android.com/apk/res-auto">

  <!-- "Hey Google, open Overto and add a task: Maya send the deck on Friday" -->
  <capability
    android:name="custom.actions.intent.ADD_TASK"
    app:queryPatterns="@array/add_task_phrases">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="overto://new{?text}" />
      <parameter android:name="text" android:key="text" android:mimeType="https://schema.org/Text" />
    </intent>
  </capability>

  <!-- "Hey Google, open New task in Overto" -->
  <capability android:name="actions.intent.OPEN_APP_FEATURE">
    <shortcut-fulfillment>
      <parameter android:name="feature" />
    </shortcut-fulfillment>
    <intent
      android:action="android.intent.action.MAIN"
      android:targetClass="app.overto.MainActivity"
      android:targetPackage="app.overto" />
  </capability>

  <shortcut
    android:icon="@mipmap/ic_launcher"
    android:shortcutId="new_task"
    android:shortcutShortLabel="@string/new_task">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="overto://new"
      android:targetClass="app.overto.MainActivity"
      android:targetPackage="app.overto" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@string/new_task" />
    </capability-binding>
  </shortcut>
</shortcuts>
