// On Android the package needs its native modules as soon as it is imported.
module.exports = { __esModule: true, default: 'DateTimePicker' };
