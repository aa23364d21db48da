const ICONS_BY_LABEL = {
  happy: 'happy-outline',
  calm: 'leaf-outline',
  tired: 'moon-outline',
  surprised: 'sparkles-outline',
  serious: 'book-outline',
  playful: 'balloon-outline',
};

const ICONS_BY_STATUS = {
  pending: 'time-outline',
  rejected: 'camera-outline',
};

/**
 * @param {import('../../utils/moodDays').Mood} record
 * @returns {string} Ionicons name.
 */
export function getMoodIcon(record) {
  return record.mood
    ? ICONS_BY_LABEL[record.mood.label]
    : ICONS_BY_STATUS[record.analysisStatus];
}
