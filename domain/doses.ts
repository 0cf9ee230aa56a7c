export const RELIEF_NAMES = ["None", "A little", "Good", "Complete"] as const;
