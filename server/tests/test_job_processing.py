import asyncio

from app.catalog.models import Product
from app.job_processing import process_due_rows


async def process_active_products(job_context, process_row, **options):
    await process_due_rows(
        job_context,
        Product,
        Product.active,
        order_by=Product.display_index,
        process_row=process_row,
        **options,
    )


async def test_concurrent_workers_process_each_row_once(job_context):
    processed_indexes = []

    async def deactivate_product(session, product):
        processed_indexes.append(product.display_index)
        product.active = False

    await asyncio.gather(
        *(process_active_products(job_context, deactivate_product) for _ in range(3))
    )

    assert sorted(processed_indexes) == [0, 1, 2, 3, 4, 5, 6, 7]


async def test_failing_row_does_not_block_later_rows(job_context):
    processed_indexes = []

    async def fail_on_first_product(session, product):
        if product.display_index == 0:
            raise RuntimeError
        processed_indexes.append(product.display_index)

    await process_active_products(job_context, fail_on_first_product)

    assert processed_indexes == [1, 2, 3, 4, 5, 6, 7]


async def test_hanging_row_does_not_delay_later_rows(job_context):
    processed_indexes = []
    later_rows_processed = asyncio.Event()

    async def hang_on_first_product(session, product):
        if product.display_index == 0:
            await asyncio.wait_for(later_rows_processed.wait(), timeout=10)
        processed_indexes.append(product.display_index)
        if len(processed_indexes) == 7:
            later_rows_processed.set()

    await process_active_products(job_context, hang_on_first_product, concurrency=2)

    assert processed_indexes == [1, 2, 3, 4, 5, 6, 7, 0]
