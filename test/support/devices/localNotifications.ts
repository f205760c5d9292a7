export const createFakeLocalNotifications = () => ({
  scheduled: [],
  async replaceScheduled(notifications) {
    this.scheduled = notifications;
  },
});
