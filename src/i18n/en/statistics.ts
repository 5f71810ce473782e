export const statistics = {
  title: 'Statistics',
  subtitle: 'Offers that Laqta read and accepted.',
  period: { label: 'Period', today: 'Today', last7Days: '7 days', last30Days: '30 days' },
  totalFares: 'Total accepted fares',
  figure: { received: 'Offers', accepted: 'Accepted', average: 'Average', rate: 'Rate' },
  reasons: 'Why offers were not accepted',
  chart: {
    hour: { title: 'Accepted fares by hour', best: 'Best hour: {{time}} · {{fare}}' },
    day: { title: 'Accepted fares by day', best: 'Best day: {{time}} · {{fare}}' },
  },
  note: {
    JOD: 'Totals count dinar fares as offered. They are not your earnings after commission and cancellations.',
    SAR: 'Totals count riyal fares as offered. They are not your earnings after commission and cancellations.',
  },
  empty: {
    today: 'No offers today',
    last7Days: 'No offers in the last 7 days',
    last30Days: 'No offers in the last 30 days',
    message: 'Your figures appear here as soon as Laqta reads an offer.',
  },
};
