import * as z from 'zod';

// zod tries `eval` as it builds a schema, which the content security policy forbids and reports.
z.config({ jitless: true });
