create view operator_reports as
select r.id as report_id, r.created_at, r.state, r.reason, r.note, reporter.email as reporter_email,
  r.clip_id, c.state as clip_state, filmer.email as filmer_email, s.name as spot, c.recorded_start,
  (select count(*) from reports other where other.clip_id = r.clip_id)::int as reports_of_clip,
  p.id as purchase_id, r.resolved_at, r.resolution
from reports r
  join clips c on c.id = r.clip_id
  join spots s on s.id = c.spot_id
  join users reporter on reporter.id = r.reporter_id
  join users filmer on filmer.id = c.filmer_id
  left join purchases p on p.clip_id = r.clip_id and p.buyer_id = r.reporter_id and p.state = 'paid'
order by r.created_at, r.id;
