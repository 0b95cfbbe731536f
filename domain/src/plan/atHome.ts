import { fold } from '../text/fold';
import type { PlannedEvent } from './planEvent';

const IN_DESCRIPTION =
  /\b(at (home|mine|ours|work)|(at|in|on) ((my|our|his|her|their) (\S+ )?|\w+['’]s )(place|house|home|flat|apartment|garden|(back)?yard|patio|office)|(at|in) the ((back)?yard|office|house)|housewarming|en (la |mi |su |nuestra )?(casa|oficina)|en (mi|nuestro) (piso|departamento|apartamento|jardin|patio))\b/;

const AS_LOCATION =
  /^((at|in|en) )?((my|our|the|la|mi|nuestra|\w+['’]s) )?(home|house|place|(back)?yard|garden|office|work|casa|oficina)(,|$)/;

/** "Home" where a town was asked for. */
export function meansHome(location: PlannedEvent['location']): boolean {
  return typeof location === 'string' && AS_LOCATION.test(fold(location));
}

/** Somewhere that nobody has to choose or book. */
export function isAtHome(description: string, location: PlannedEvent['location']): boolean {
  return IN_DESCRIPTION.test(fold(description)) || meansHome(location);
}
