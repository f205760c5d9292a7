const VisitReminders = () => null;

export default VisitReminders;
