export const meetingIcons = {
  client: 'person-outline',
  group: 'people-outline',
  triad: 'triangle-outline',
  supervision: 'glasses-outline',
  training: 'school-outline',
} as const;
