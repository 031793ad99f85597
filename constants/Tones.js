// The palette keys and default icon of each status tone, shared by badges, notices, toasts and prompts.
export const TONES = {
  neutral: { foreground: 'mutedText', background: 'fieldFill', icon: 'information-circle' },
  accent: { foreground: 'accentText', background: 'accentTint', icon: 'information-circle' },
  success: { foreground: 'successText', background: 'successTint', icon: 'checkmark-circle' },
  warning: { foreground: 'warningText', background: 'warningTint', icon: 'alert-circle' },
  danger: { foreground: 'dangerText', background: 'dangerTint', icon: 'alert-circle' },
};
