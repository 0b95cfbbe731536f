interface Units {
  temperature(celsius: number): string;
  distance(kilometres: number): string;
}

const KILOMETRES_PER_MILE = 1.609;

const METRIC: Units = {
  temperature: celsius => `${Math.round(celsius)}°C`,
  distance: kilometres => `${Math.ceil(kilometres)}\u00a0km`,
};

const AMERICAN: Units = {
  temperature: celsius => `${Math.round(celsius * 1.8 + 32)}°F`,
  distance: kilometres => `${Math.ceil(kilometres / KILOMETRES_PER_MILE)}\u00a0mi`,
};

export function unitsOf(region: string): Units {
  return region === 'US' ? AMERICAN : METRIC;
}
