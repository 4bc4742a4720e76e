export const overview = {
  cpu: 'CPU',
  memory: 'Memory',
  disk: 'Disk',
  load: 'Load',
  network: 'Network',
  disks: 'Disks',
  up: 'up {{span}}',
  cores_one: '{{count}} core',
  cores_other: '{{count}} cores',
  usedOf: '{{used}} of {{total}}',
  loads: '5 min {{five}} · 15\u00A0min\u00A0{{fifteen}}',
  rates: 'Down {{down}}, up {{up}}',
};
