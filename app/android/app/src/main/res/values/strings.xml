<resources>
  <string name="app_name" translatable="false">Overto</string>
  <string name="new_task">New task</string>
  <string name="notice_channel">Task updates</string>

  <!-- Google Assistant matches an app's own phrases in US English only. -->
  <string-array name="add_task_phrases" translatable="false">
    <item>add (a)? task (to)? $text</item>
    <item>create (a)? task (to)? $text</item>
    <item>hand off $text</item>
  </string-array>
</resources>
