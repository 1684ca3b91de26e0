import type { Instant } from '@handfast/core/time';
import { customType } from 'drizzle-orm/pg-core';

export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
