import type { StaffField } from '@muster/contract';
import type { SheetColumns } from '../../platform';

// The headings and keywords that HR systems and directories write in their exports.

const names = (text: string) => text.split(/\s+/);

export const STAFF_HEADINGS: SheetColumns<StaffField> = {
  email: names(`workemail businessemail primaryworkemail emailwork email emailaddress mail primaryemail useremail
    workemailaddress emailadresse courriel correo userprincipalname upn`),
  employeeId: names(`employeeid employeenumber employeeno staffid staffnumber personnelnumber payrollnumber workerid
    empid associateid personnumber personalnummer userid`),
  username: names('username samaccountname loginname logonname loginid login uid benutzername'),
  name: names('displayname fullname preferredname employeename name worker'),
  firstName: names('firstname givenname forename legalfirstname first vorname prenom'),
  lastName: names('lastname surname familyname legallastname last sn nachname nomdefamille'),
  title: names('jobtitle employeetitle businesstitle title position positiontitle designation'),
  department: names('department departmentname dept abteilung departement departamento'),
  site: names(`site sitename worksite worklocation locationname locationdescription location storename store branchname
    branch depot facility workplace officelocation office physicaldeliveryofficename standort`),
  region: names('region regionname district area'),
  timeZone: names('timezone sitetimezone locationtimezone tz zeitzone'),
  manager: names(`managerid manageremployeeid manageremployeenumber managernumber supervisorid linemanagerid reportstoid
    reportstoassociateid manageremail managersemail supervisoremail linemanageremail managerupn managerusername manager
    linemanager supervisor reportsto reportingto managername linemanagername supervisorname reportstoname vorgesetzter`),
  status: names(`status accountstatus employmentstatus employeestatus workerstatus positionstatus userstatus
    accountenabled enabled active isactive`),
  leavingDate: names(`leavingdate terminationdate dateoftermination termdate dateofleaving leaverdate lastworkingday
    lastdayofwork lastdayworked separationdate exitdate employmentenddate contractenddate employeeleavedatetime
    accountexpirationdate austrittsdatum`),
  suspended: names('suspended disabled accountdisabled blocksignin blockcredential'),
  external: names('external isexternal usertype'),
  dn: names('distinguishedname dn'),
};

/** A keyword without its case, spaces or a closing full stop. */
export const wordOf = (cell: string) =>
  cell &&
  cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_-]|\.0?$/g, '');

export const YES = names('true yes y t 1 wahr ja vrai oui verdadero');
export const NO = names('false no n f 0 falsch nein faux non falso');
export const EXTERNAL = [...YES, 'guest', 'external', 'contractor'];

/** Someone whom Okta has locked out or not yet activated still works here. */
const ACTIVE = [
  ...YES,
  ...names(`enabled a l loa current employed futurestart prehire onboarding probation staged provisioned recovery
    lockedout passwordexpired`),
];
const DISABLED = [
  ...NO,
  ...names('inactive disabled i suspended deprovisioned deactivated archived left leaver former exemployee'),
];

/** The first that fits decides, so "Pending termination" is active and "Terminated (on leave)" is not. */
const PHRASES = [
  [/^active|pending|notice/, 'active'],
  [/terminat|resigned|retired|dismissed|redundan|deceased|separated|offboarded/, 'disabled'],
  [/leave(?!r)|maternity|paternity|sabbatical|furlough/, 'active'],
] as const;

export function statusNamedBy(word: string): 'active' | 'disabled' | undefined {
  if (ACTIVE.includes(word)) return 'active';
  return DISABLED.includes(word) ? 'disabled' : PHRASES.find(([phrase]) => phrase.test(word))?.[1];
}

/** What stands in a date's cell when there is no date. */
export const NO_DATE = /^(|-+|n\/?a|none|null|never|0|(0000|1899|190[01]|9999)\D.*|.*\D(0000|1899|190[01]|9999)\b.*)$/i;
