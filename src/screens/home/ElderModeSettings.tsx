const ElderModeSettings = () => null;

export default ElderModeSettings;
