import * as z from 'zod';

// zod tries `new Function` as each schema is made, which the content policy forbids and reports.
z.config({ jitless: true });
