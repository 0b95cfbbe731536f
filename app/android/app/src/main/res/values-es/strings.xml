<resources>
  <string name="new_task">Nueva tarea</string>
  <string name="notice_channel">Novedades de las tareas</string>
</resources>
