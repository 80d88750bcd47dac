// Global Jest setup.
