/* global document */
// Runs before the first paint, so that the splash already has the chosen colours.
document.documentElement.dataset.appearance = localStorage.getItem('appearance') ?? 'system';
