export const BILL_ICONS = {
  water: {icon: 'water-outline', tone: 'info'},
  gas: {icon: 'fire', tone: 'warning'},
  cable: {icon: 'television-classic', tone: 'action'},
  mobile: {icon: 'cellphone', tone: 'good'},
} as const;
