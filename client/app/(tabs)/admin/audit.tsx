export { AuditLog as default } from '@/components/security/AuditLog';
