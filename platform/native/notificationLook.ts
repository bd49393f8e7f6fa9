/** Android's status bar icon, from res/drawable, and its tint. */
export const NOTIFICATION_LOOK = {icon: 'ic_notification', color: '#152D5E'};
