name: Three Valleys Night Run
startAt: 2027-06-12T20:00:00+02:00
startWindowMin: 30

# Its waypoints become the checkpoints.
route: route.gpx

zones:
  - { name: Alder Green, fromKm: 1, toKm: 3, limitKmh: 50 }
  - { name: Millbrook, fromKm: 6, toKm: 7.2, limitKmh: 50 }
  - { name: Forest road, fromKm: 14, toKm: 16, limitKmh: 70 }
  - { name: Fernhill school, fromKm: 16, toKm: 16.6, limitKmh: 30 }
  - { name: Lakeside, fromKm: 27, toKm: 28.5, limitKmh: 60 }
  - { name: Old town, fromKm: 42, toKm: 43, limitKmh: 50 }

entries: entries.csv
