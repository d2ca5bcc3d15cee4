import * as z from 'zod';
import { baseSchema, idParams, idSchema, pageOf, pageQuery, textSchema, timeZoneSchema } from '../common';
import { ADMINS_ONLY, MAX_SITES, personSchema } from '../directory';
import { defineRoutes } from '../route';

const MAX_LEADS = 20;

const siteSchema = z.object({
  id: idSchema,
  name: z.string(),
  regionId: idSchema.nullable(),
  /** The region's name. */
  region: z.string().nullable(),
  timeZone: z.string().nullable(),
  groupId: idSchema,
  leadIds: z.array(idSchema),
  /** Active staff and guests. */
  memberCount: z.number(),
  closed: z.boolean(),
});
export type Site = z.output<typeof siteSchema>;

const adminSiteSchema = siteSchema.extend({ leads: z.array(personSchema) });
export type AdminSite = z.output<typeof adminSiteSchema>;

const regionSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** Open sites only. */
  siteCount: z.number(),
  leadIds: z.array(idSchema),
});
export type Region = z.output<typeof regionSchema>;

const adminRegionSchema = regionSchema.extend({ leads: z.array(personSchema) });
export type AdminRegion = z.output<typeof adminRegionSchema>;

const suggestedLeadSchema = z.object({
  siteId: idSchema,
  siteName: z.string(),
  person: personSchema,
  /** How many active people report directly to them. */
  reportCount: z.number(),
});
export type SuggestedLead = z.output<typeof suggestedLeadSchema>;

const siteFields = z.object({
  name: textSchema(1, 120),
  region: textSchema(1, 120).nullable().optional(),
  timeZone: timeZoneSchema.nullable().optional(),
});
const leadIdsSchema = z.array(idSchema).max(MAX_LEADS, `Choose up to ${MAX_LEADS} leads`);

const sitesQuery = pageQuery.extend({
  /** Part of a site's name or its region's. */
  q: textSchema(0, 120).default(''),
  regionId: idSchema.optional(),
});

export const SITE_STATES = ['open', 'withoutLead', 'closed'] as const;
export type SiteState = (typeof SITE_STATES)[number];

export const siteRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/sites',
    summary: 'Open sites by name; with led=true, those that the caller leads directly or through their region',
    query: sitesQuery.extend({ led: z.stringbool().default(false) }),
    response: pageOf(siteSchema),
  },
  regions: {
    method: 'GET',
    path: '/regions',
    summary: 'Regions that have an open site or a lead, by name',
    query: pageQuery,
    response: pageOf(regionSchema),
  },
});

export const siteAdminRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/admin/sites',
    summary: 'Sites by name, with their leads',
    access: ADMINS_ONLY,
    query: sitesQuery.extend({ state: z.enum(SITE_STATES).default('open') }),
    response: pageOf(adminSiteSchema),
  },
  counts: {
    method: 'GET',
    path: '/admin/sites/counts',
    summary: 'How many sites are open, how many of those have no lead, and how many groups have no active admin',
    access: ADMINS_ONLY,
    response: z.object({ open: z.number(), withoutLead: z.number(), groupsWithoutAdmin: z.number() }),
  },
  get: {
    method: 'GET',
    path: '/admin/sites/:id',
    summary: 'One site',
    access: ADMINS_ONLY,
    params: idParams,
    response: adminSiteSchema,
  },
  create: {
    method: 'POST',
    path: '/admin/sites',
    summary: 'Adds a site and its group. Repeating the request returns the same site',
    access: ADMINS_ONLY,
    body: siteFields,
    response: adminSiteSchema,
  },
  update: {
    method: 'PATCH',
    path: '/admin/sites/:id',
    summary: 'Renames, closes or reopens a site, or sets its region, time zone or leads',
    access: ADMINS_ONLY,
    params: idParams,
    body: siteFields
      .partial()
      .extend({ leadIds: leadIdsSchema.optional(), closed: z.boolean().optional(), base: baseSchema }),
    response: adminSiteSchema,
  },
  suggestedLeads: {
    method: 'GET',
    path: '/admin/sites/suggested-leads',
    summary: 'The most senior manager at each open site that has no lead',
    access: ADMINS_ONLY,
    response: z.object({ items: z.array(suggestedLeadSchema) }),
  },
  acceptLeads: {
    method: 'POST',
    path: '/admin/sites/suggested-leads',
    summary: 'Makes each person the lead of their own site, unless it has a lead by now or they have moved or left',
    access: ADMINS_ONLY,
    body: z.object({ leads: z.array(z.object({ siteId: idSchema, userId: idSchema })).max(MAX_SITES) }),
    response: z.object({ accepted: z.number(), skipped: z.number() }),
  },
  regions: {
    method: 'GET',
    path: '/admin/regions',
    summary: 'Regions by name, with their leads',
    access: ADMINS_ONLY,
    query: pageQuery,
    response: pageOf(adminRegionSchema),
  },
  updateRegion: {
    method: 'PATCH',
    path: '/admin/regions/:id',
    summary: "Sets a region's leads",
    access: ADMINS_ONLY,
    params: idParams,
    body: z.object({ leadIds: leadIdsSchema, base: baseSchema }),
  },
});
