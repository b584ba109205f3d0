/** The zones that the event form offers, besides the zone of the chosen place. */
export const TIME_ZONE_OPTIONS = [
  { value: 'America/St_Johns', label: 'Newfoundland Time' },
  { value: 'America/Halifax', label: 'Atlantic Time' },
  { value: 'America/New_York', label: 'Eastern Time' },
  { value: 'America/Chicago', label: 'Central Time' },
  { value: 'America/Regina', label: 'Saskatchewan Time' },
  { value: 'America/Denver', label: 'Mountain Time' },
  { value: 'America/Phoenix', label: 'Arizona Time' },
  { value: 'America/Los_Angeles', label: 'Pacific Time' },
  { value: 'America/Anchorage', label: 'Alaska Time' },
  { value: 'Pacific/Honolulu', label: 'Hawaii Time' },
];
