from sqlalchemy import delete, func, select

from trato.models.base import Base
from trato.scheduler import list_periodic_tasks


async def execute_statement(context, statement):
    async with context.engine.begin() as connection:
        return await connection.execute(statement)


async def count_rows(context, model):
    return (await execute_statement(context, select(func.count()).select_from(model))).scalar_one()


async def delete_all_rows(context):
    async with context.engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            await connection.execute(delete(table))


async def dump_database(context):
    """Return the text of every row of every table."""
    tables = Base.metadata.sorted_tables
    return str([(await execute_statement(context, select(table))).all() for table in tables])


async def run_task(context, name):
    (task,) = (task for task in list_periodic_tasks(context) if task.name == name)
    await context.transactions.process_batches(task.process_batch)
