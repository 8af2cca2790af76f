import { subDays } from 'date-fns/subDays';
import { sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { runTransaction, type Database } from '../../db/database';
import { malls } from '../../db/schema/malls';
import type { Job } from '../../jobs/Job';
import { MALL_PREFIX_LENGTH } from './searchQuery';

const POPULARITY_WINDOW_DAYS = 30;
const DAILY_AT_3_AM_IN_MANILA = '0 19 * * *';
const DAILY_AT_4_AM_IN_MANILA = '0 20 * * *';

/** Sets each product's popularity to the units that stores accepted within the window. */
async function updateProductPopularity(db: Database, now: Date): Promise<void> {
  // One transaction per mall bounds the time for which products are locked against edits.
  for (const { mallId } of await db.select({ mallId: malls.id }).from(malls)) {
    await runTransaction(db, async tx => {
      await tx.execute(sql`select pg_advisory_xact_lock(hashtext('updatePopularity'))`);
      const { rows: changes } = await tx.execute(sql`
        with sales as (
          select order_lines.product_id, sum(order_lines.qty) as unit_count
          from orders
          join sub_orders on sub_orders.order_id = orders.id
          join order_lines on order_lines.sub_order_id = sub_orders.id
          where orders.mall_id = ${mallId}
            and orders.created_at >= ${subDays(now, POPULARITY_WINDOW_DAYS)}
            and sub_orders.status not in ('pending', 'cancelled', 'rejected')
            and not order_lines.out_of_stock
          group by order_lines.product_id
        )
        select product_id as id, coalesce(unit_count, 0) as popularity
        from product_listings left join sales using (product_id)
        where mall_id = ${mallId} and popularity <> coalesce(unit_count, 0)`);
      // In one statement, the planner expects every listing to change, and scans all products.
      await tx.execute(sql`
        update products set popularity = changes.popularity
        from json_to_recordset(${JSON.stringify(changes)}) as changes(id uuid, popularity integer)
        where products.id = changes.id`);
    });
  }
}

async function updateStorePopularity(db: Database): Promise<void> {
  await db.execute(sql`
    update stores set popularity = sums.popularity
    from (select store_id, sum(popularity) as popularity from product_listings group by 1) as sums
    where stores.id = sums.store_id and stores.popularity <> sums.popularity`);
}

async function updatePopularity({ db }: AppContext, now: Date): Promise<void> {
  await updateProductPopularity(db, now);
  await updateStorePopularity(db);
}

/** Updates the word frequencies, and deletes the words that no listing or brand has any more. */
async function recountSearchWords({ db }: AppContext): Promise<void> {
  await runTransaction(db, async tx => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('recountSearchWords'))`);
    await tx.execute(sql`
      with occurrences as (
        select substr(unnest(tsvector_to_array(search_vector)), ${MALL_PREFIX_LENGTH + 1}) as word
        from product_listings
        union all
        select unnest(tsvector_to_array(build_brand_vector(name, tagline)))
        from brands where archived_at is null
      ), counts as (
        select word, count(*) as frequency from occurrences group by word
      ), unused_words as (
        delete from search_words
        where not exists (select from counts where counts.word = search_words.word)
      )
      insert into search_words (word, frequency) select word, frequency from counts order by word
      on conflict (word) do update set frequency = excluded.frequency`);
  });
}

export const searchJobs: Job[] = [
  { name: 'updatePopularity', schedule: DAILY_AT_3_AM_IN_MANILA, run: updatePopularity },
  { name: 'recountSearchWords', schedule: DAILY_AT_4_AM_IN_MANILA, run: recountSearchWords },
];
